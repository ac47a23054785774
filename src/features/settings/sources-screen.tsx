import { useMessages } from '../../i18n/language-context';
import { Card } from '../../ui/layout/card';
import { Header } from '../../ui/layout/header';
import { Column } from '../../ui/layout/layout';
import { Screen, ScrollBody } from '../../ui/layout/screen';
import { Text } from '../../ui/text/text';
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
