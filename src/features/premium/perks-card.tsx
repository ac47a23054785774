import { useMessages } from '../../i18n/language-context';
import { Icon } from '../../ui/icons/icon';
import { Card } from '../../ui/layout/card';
import { useIsTextLarge } from '../../ui/layout/large-text';
import { Column, Row } from '../../ui/layout/layout';
import { Text } from '../../ui/text/text';
import { PerkPicture, PERKS } from './perk-picture';

export function PerksCard({ areUnlocked }: { areUnlocked: boolean }) {
  const t = useMessages();
  const isTextLarge = useIsTextLarge();

  return (
    <Card>
      {PERKS.map((perk) => (
        <Row key={perk} gap="md">
          {!isTextLarge && <PerkPicture perk={perk} />}
          <Column grow>
            <Text bold>{t.premium.perks[perk].title}</Text>
            <Text variant="label" color="muted">
              {t.premium.perks[perk].body}
            </Text>
          </Column>
          {areUnlocked && <Icon name="check" color="within" />}
        </Row>
      ))}
    </Card>
  );
}
