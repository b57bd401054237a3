import {Component, type ReactNode} from 'react';
import {CrashScreen} from './CrashScreen';

export class ErrorBoundary extends Component<{children: ReactNode}, {hasError: boolean}> {
  override state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
