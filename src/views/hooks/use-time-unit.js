import { useSelector } from 'react-redux'

// The `timeUnit` argument of formatOffset and formatInterval.
export const useTimeUnit = () => useSelector((state) => state.settings.timeUnit)
