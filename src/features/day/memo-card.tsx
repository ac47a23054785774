import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { Memo } from '../../core/memos/memo';
import { useMessages } from '../../i18n/language-context';
import { MemoIcon } from '../../parts/memos/memo-icon';
import { PhotoGrid } from '../../parts/memos/photo-grid';
import { usePhotoUris } from '../../queries/photos';
import { IconButton } from '../../ui/controls/icon-button';
import { Icon } from '../../ui/icons/icon';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/layout';
import { Heading, Subtext, Text } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';

export function MemoCard({ memo: { date, text, icons, photos } }: { memo: Memo }) {
  const t = useMessages();
  const navigation = useNavigation();
  const uris = usePhotoUris(photos);

  return (
    <Card flush role="region" aria-label={t.memo.title}>
      <Row gap="sm" style={styles.heading}>
        <Icon name="memo" size={16} color="accentText" />
        <Column grow>
          <Heading>{t.memo.title}</Heading>
        </Column>
        <IconButton
          icon="edit"
          emphasis="soft"
          label={t.common.edit(t.memo.title)}
          onPress={() => navigation.navigate('Memo', { date })}
        />
      </Row>

      <Column gap="md" style={styles.body}>
        {icons.length > 0 && (
          <Row wrap gap="md" style={styles.icons}>
            {icons.map((icon) => (
              <Row key={icon} gap="xs">
                <MemoIcon name={icon} size={26} />
                <Subtext>{t.memo.iconNames[icon]}</Subtext>
              </Row>
            ))}
          </Row>
        )}
        {text !== '' && <Text>{text}</Text>}
        <PhotoGrid
          uris={uris}
          onOpen={(index) => navigation.navigate('Photos', { date, photos, index })}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: space.lg, paddingRight: space.sm },
  body: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  icons: { rowGap: space.xs },
});
