import { useMessages } from '../../i18n/language-context';
import { Card } from '../../ui/card';
import { Header } from '../../ui/header';
import { Column } from '../../ui/layout';
import { Screen, ScrollBody } from '../../ui/screen';
import { Text } from '../../ui/text';
import { US_CHAINS_LICENCE } from './us-chains-licence';

export function SourcesScreen() {
  const t = useMessages();

  return (
    <Screen header={<Header title={t.settings.sources} />}>
      <ScrollBody>
        {[...t.sources.credits, US_CHAINS_LICENCE].map(({ subject, text }) => (
          <Card key={subject}>
            <Column gap="xs">
              <Text role="heading" bold>
                {subject}
              </Text>
              <Text variant="label" color="muted">
                {text}
              </Text>
            </Column>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
