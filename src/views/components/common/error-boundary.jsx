import { Component } from 'react'

// Replaces its children with `<FallbackComponent error onRetry />` after a rendering error.
export class ErrorBoundary extends Component {
  state = { error: null }

  static getDerivedStateFromError (error) {
    return { error }
  }

  render () {
    const { FallbackComponent, children } = this.props
    const { error } = this.state
    return error ? <FallbackComponent error={error} onRetry={() => this.setState({ error: null })} /> : children
  }
}
