import { Component } from 'react';
import { EmptyView } from '../../common/components/EmptyView';
import { reportCrash } from './reporting';

/** Reports a screen that fails to draw, and offers a fresh start in place of a blank app. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    const action = { title: 'Start again', onPress: () => this.setState({ hasCrashed: false }) };
    return (
      <EmptyView
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        action={action}
      >
        Your bookings and payments are not affected.
      </EmptyView>
    );
  }
}
