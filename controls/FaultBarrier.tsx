import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  /** What is inside, as the start of a sentence: "This view". */
  name: string;
  children: ReactNode;
}

/** Keeps a fault in one view from blanking the app, so the music and the controls go on. */
export class FaultBarrier extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <EmptyState text={`${this.props.name} could not be shown.`}>
        <Button text="Try again" onPress={() => this.setState({ failed: false })} />
      </EmptyState>
    );
  }
}
