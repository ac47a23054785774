import { View } from 'react-native';
import type { Memo } from '../../core/memos/memo';
import { MemoIcon } from '../../parts/memos/memo-icon';
import { Icon } from '../../ui/icons/icon';
import { Row } from '../../ui/layout/layout';
import { makeStyles } from '../../ui/theme/theme-context';

/** A memo's icons, or a pen if it has only text, and a dot on the cell's corner for its photos. */
export function MemoMarks({ memo: { text, icons, photos } }: { memo: Memo }) {
  const styles = useStyles();
  // Three of the smaller size fit across a cell at 320 pt.
  const size = icons.length > 2 ? 13 : 16;

  return (
    <>
      <Row wrap justify="center" style={styles.icons}>
        {icons.map((icon) => (
          <MemoIcon key={icon} name={icon} size={size} />
        ))}
        {icons.length === 0 && text !== '' && <Icon name="edit" size={11} color="muted" />}
      </Row>
      {photos.length > 0 && <View style={styles.photoDot} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, swatches }) => ({
  icons: { flexGrow: 1, alignSelf: 'stretch', alignContent: 'center', paddingTop: 1 },
  photoDot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 11,
    height: 11,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.page,
    backgroundColor: swatches.indigo,
  },
}));
