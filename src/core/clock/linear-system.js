// Returns the solution of `matrix · solution = vector` by Gauss-Jordan elimination.
// `matrix` must be symmetric and positive definite, so that no pivoting is needed.
export function solveLinearSystem (matrix, vector) {
  const size = vector.length
  const rows = matrix.map((row, index) => [...row, vector[index]])
  rows.forEach((pivotRow, pivot) => {
    for (const row of rows) {
      if (row === pivotRow) continue
      const factor = row[pivot] / pivotRow[pivot]
      for (let column = pivot; column <= size; column++) row[column] -= factor * pivotRow[column]
    }
  })
  return rows.map((row, index) => row[size] / row[index])
}
