import { View } from 'react-native';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Row } from '../../ui/layout/layout';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius } from '../../ui/theme/tokens';
import { Picture, type PhotoUri } from './picture';

interface PhotoGridProps {
  uris: readonly PhotoUri[];
  onOpen: (index: number) => void;
  onRemove?: (index: number) => unknown;
}

/** Thumbnails, two to a line. One that is left over takes the whole line. */
export function PhotoGrid({ uris, onOpen, onRemove }: PhotoGridProps) {
  const t = useMessages();
  const styles = useStyles();
  if (uris.length === 0) return null;

  return (
    <Row wrap gap="sm">
      {uris.map((uri, index) => (
        <View key={index} style={[styles.slot, uris.length === 1 && styles.alone]}>
          <Touchable
            label={joinSpoken(t.memo.photo(index + 1, uris.length), uri === null && t.memo.missing)}
            onPress={() => onOpen(index)}
            style={styles.frame}
          >
            <Picture uri={uri} />
          </Touchable>
          {onRemove && (
            <View style={styles.corner}>
              <IconButton
                icon="close"
                emphasis="neutral"
                size={28}
                label={t.memo.removePhoto(index + 1)}
                onPress={() => onRemove(index)}
              />
            </View>
          )}
        </View>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  slot: { flexGrow: 1, flexBasis: '40%', height: 128 },
  alone: { height: 192 },
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.field, backgroundColor: colors.well },
  corner: { position: 'absolute', top: 0, right: 0 },
}));
