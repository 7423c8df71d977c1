import { Component, type PropsWithChildren } from 'react';
import { Button } from '../ui/Button';
import { Placeholder } from '../ui/Placeholder';
import { Frame } from './Frame';

type Props = PropsWithChildren<{ onLeave?(): void }>;

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    const { children, onLeave } = this.props;
    if (!this.state.failed) return children;
    return (
      <Frame>
        <Placeholder
          icon="info"
          title="This screen could not be shown"
          detail="Your saved answers and records have not been changed."
        >
          <Button label="Try again" onPress={() => this.setState({ failed: false })} />
          {onLeave && <Button label="Go to Home" kind="outline" onPress={onLeave} />}
        </Placeholder>
      </Frame>
    );
  }
}
