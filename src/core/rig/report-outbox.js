// Keeps a follower's reports until the leader acknowledges them, across any number of connections.

// At most this many are sent ahead of the acknowledgement, which keeps a backlog under the leader's rate limit.
const WINDOW_REPORT_COUNT = 20

export function createReportOutbox (send) {
  let reports = []
  let acknowledgedCount = 0
  let sentCount = 0

  // `send` returns false without a connection.
  function sendWaitingReports () {
    const endCount = acknowledgedCount + Math.min(reports.length, WINDOW_REPORT_COUNT)
    while (sentCount < endCount && send({ t: 'report', seq: sentCount, report: reports[sentCount - acknowledgedCount] })) sentCount++
  }

  return {
    addReport (report) {
      reports.push(report)
      sendWaitingReports()
    },

    acknowledge (reportCount) {
      const removedCount = Math.max(0, Math.min(reportCount - acknowledgedCount, reports.length))
      reports = reports.slice(removedCount)
      acknowledgedCount += removedCount
      sentCount = Math.max(sentCount, acknowledgedCount)
      sendWaitingReports()
    },

    resend () {
      sentCount = acknowledgedCount
      sendWaitingReports()
    }
  }
}
