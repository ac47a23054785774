import { useState } from 'react';
import { Image } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { Icon } from '../../ui/icons/icon';
import { Column } from '../../ui/layout/layout';
import { Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space } from '../../ui/theme/tokens';

/** `null` if the file is missing, and `undefined` until that is known. */
export type PhotoUri = string | null | undefined;

interface PictureProps {
  uri: PhotoUri;
  /** Shows all of it, where a thumbnail is cropped to fill its frame. */
  isWhole?: boolean;
}

/** Fills its parent with a photo or, if the file is missing or damaged, with a placeholder. */
export function Picture({ uri, isWhole }: PictureProps) {
  const t = useMessages();
  const styles = useStyles();
  const [damagedUri, setDamagedUri] = useState<string | null>(null);
  if (uri === undefined) return null;

  if (uri === null || uri === damagedUri) {
    return (
      <Column grow gap="xs" align="center" justify="center" style={!isWhole && styles.missing}>
        <Icon name="photo" color="muted" size={isWhole ? 64 : 24} />
        <Text centered color="muted" variant={isWhole ? 'body' : 'caption'} numberOfLines={2}>
          {t.memo.missing}
        </Text>
      </Column>
    );
  }

  return (
    <Image
      accessibilityIgnoresInvertColors
      source={{ uri }}
      resizeMode={isWhole ? 'contain' : 'cover'}
      onError={() => setDamagedUri(uri)}
      style={styles.image}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  image: { flex: 1 },
  missing: {
    padding: space.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.field,
  },
}));
