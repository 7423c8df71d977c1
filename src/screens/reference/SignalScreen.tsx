import type { StaticScreenProps } from '@react-navigation/native';
import { PendingScreen } from '../../components/frame/PendingScreen';
import { Screen } from '../../components/frame/Screen';
import { ProContent } from '../../components/reference/ProContent';
import { SignalIllustration } from '../../components/reference/SignalIllustration';
import { Section } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import signals from '../../data/signals.json';

export function SignalScreen({ route }: StaticScreenProps<{ id: string }>) {
  const signal = signals.find(({ id }) => id === route.params.id);
  if (!signal) return <PendingScreen title="Hand signal" missing />;
  return (
    <Screen title={signal.name}>
      <SignalIllustration id={signal.id} />
      <ProContent feature="signalLessons">
        <Section title="How to give it">
          <Text>{signal.description}</Text>
        </Section>
        <Section title="What it means">
          <Text>{signal.meaning}</Text>
        </Section>
      </ProContent>
      <Text variant="small" tone="neutral">
        29 CFR 1926 Subpart CC, Appendix A
      </Text>
    </Screen>
  );
}
