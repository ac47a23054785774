import { View } from 'react-native';
import {
  GRAPH_IDS,
  GRAPH_TYPES,
  isLocked,
  SECTIONS,
  type GraphId,
} from '../../core/graphs/graph-types';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { usePremiumPrompt } from '../../parts/purchases/use-premium-prompt';
import { useSetup } from '../../queries/setup';
import { IconDisc } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Column, Row } from '../../ui/layout/layout';
import { Sheet, SheetBody } from '../../ui/overlays/sheet';
import { Heading, Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space } from '../../ui/theme/tokens';
import { GraphPicture } from './graph-picture';
import { MeasureLinks } from './measure-links';

interface Choice {
  chosen: GraphId;
  onPick: (id: GraphId) => void;
}

function Tile({ id, chosen, onPick }: Choice & { id: GraphId }) {
  const t = useMessages();
  const styles = useStyles();
  const promptPremium = usePremiumPrompt();
  const needsPremium = isLocked(id, useSetup().isPremium);
  const name = t.graphs.names[id];

  return (
    <Touchable
      role="radio"
      label={joinSpoken(name, needsPremium && t.premium.title)}
      checked={id === chosen}
      onPress={() => (needsPremium ? promptPremium(t.graphs.locked(name)) : onPick(id))}
      style={styles.target}
    >
      <Column align="center" gap="xs" style={[styles.tile, id === chosen && styles.chosen]}>
        <GraphPicture id={id} />
        <Text centered variant="caption" bold={id === chosen} maxFontSizeMultiplier={1.5}>
          {name}
        </Text>
      </Column>
      {needsPremium && (
        <View style={styles.badge}>
          <IconDisc icon="lock" emphasis="soft" size={20} />
        </View>
      )}
    </Touchable>
  );
}

export function GraphPicker({ onClose, ...choice }: Choice & { onClose: () => void }) {
  const t = useMessages();
  const styles = useStyles();

  return (
    <Sheet title={t.graphs.choose} onClose={onClose}>
      <SheetBody>
        {SECTIONS.map((section) => (
          <Column key={section} gap="xs">
            <Heading variant="label" color="muted">
              {t.graphs.sections[section]}
            </Heading>
            <Row
              wrap
              align="stretch"
              role="radiogroup"
              aria-label={t.graphs.sections[section]}
              style={styles.tiles}
            >
              {GRAPH_IDS.filter((id) => GRAPH_TYPES[id].section === section).map((id) => (
                <Tile key={id} id={id} {...choice} />
              ))}
            </Row>
            {section === 'body' && <MeasureLinks onLeave={onClose} />}
          </Column>
        ))}
      </SheetBody>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tiles: { marginHorizontal: -3 },
  target: { width: '33.3%', padding: 3 },
  tile: {
    flexGrow: 1,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  chosen: { borderColor: colors.accent },
  badge: { position: 'absolute', top: 2, right: 2 },
}));
