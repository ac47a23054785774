import { formatNumber, joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { spanText } from '../../i18n/names';
import type { Incoming } from '../../queries/data/backups';
import { Button } from '../../ui/controls/button';
import { Icon } from '../../ui/icons/icon';
import { Column, Row } from '../../ui/layout/layout';
import { Sheet, SheetBody } from '../../ui/overlays/sheet';
import { Subtext, Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space } from '../../ui/theme/tokens';
import { describeMoment } from './describe-moment';

const COUNTED = [
  ['foods', 'food'],
  ['exercises', 'exercise'],
  ['weighIns', 'weight'],
  ['memos', 'memo'],
  ['photos', 'photo'],
] as const;

/** Named only in a diary that has some. */
const OPTIONAL = [
  ['measures', 'measure'],
  ['cycleMarks', 'cycle'],
] as const;

interface PreviewSheetProps {
  incoming: Incoming;
  warning?: string;
  onRestore: () => unknown;
  onClose: () => void;
}

/** What a backup or a safety copy holds. */
export function PreviewSheet({ incoming, warning, onRestore, onClose }: PreviewSheetProps) {
  const t = useMessages();
  const styles = useStyles();
  const words = t.backup.preview;
  const { firstDate, lastDate, ...counts } = incoming.contents;

  return (
    <Sheet
      title={incoming.copy ? words.titles.copy : words.titles.backup}
      subtitle={t.backup.asItWas(describeMoment(incoming.takenAt, t))}
      onClose={onClose}
    >
      <SheetBody footer={<Button label={t.backup.restore} onPress={onRestore} />}>
        <Column gap="sm" style={styles.contents}>
          <Text variant="label" bold>
            {firstDate && lastDate
              ? spanText({ from: firstDate, to: lastDate }, t)
              : words.noEntries}
          </Text>
          {[...COUNTED, ...OPTIONAL.filter(([kind]) => counts[kind] > 0)].map(([kind, icon]) => (
            <Row
              key={kind}
              accessible
              role="group"
              aria-label={joinSpoken(words.counts[kind], formatNumber(counts[kind]))}
              gap="sm"
            >
              <Icon name={icon} color="accentText" size={18} />
              <Column grow>
                <Text>{words.counts[kind]}</Text>
              </Column>
              <Text bold>{formatNumber(counts[kind])}</Text>
            </Row>
          ))}
        </Column>
        {warning !== undefined && <Subtext>{warning}</Subtext>}
      </SheetBody>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  contents: { padding: space.lg, borderRadius: radius.field, backgroundColor: colors.page },
}));
