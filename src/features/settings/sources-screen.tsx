import { useMessages } from '../../i18n/language-context';
import { Card } from '../../ui/layout/card';
import { Column } from '../../ui/layout/layout';
import { ScrollScreen } from '../../ui/layout/screen';
import { Heading, Subtext } from '../../ui/text/text';
import { US_CHAINS_LICENCE } from './us-chains-licence';

export function SourcesScreen() {
  const t = useMessages();

  return (
    <ScrollScreen title={t.settings.sources}>
      {[...t.sources.credits, US_CHAINS_LICENCE].map(({ subject, text }) => (
        <Card key={subject}>
          <Column gap="xs">
            <Heading variant="body">{subject}</Heading>
            <Subtext>{text}</Subtext>
          </Column>
        </Card>
      ))}
    </ScrollScreen>
  );
}
