import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { Memo } from '../../core/memos/memo';
import { useMessages } from '../../i18n/language-context';
import { MemoIcon } from '../../parts/memos/memo-icon';
import { PhotoGrid } from '../../parts/memos/photo-grid';
import { usePhotoUris } from '../../queries/photos';
import { Icon } from '../../ui/icons/icon';
import { Column, Row } from '../../ui/layout/layout';
import { Subtext, Text } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';
import { DayCard } from './day-card';

export function MemoCard({ memo: { date, text, icons, photos } }: { memo: Memo }) {
  const t = useMessages();
  const navigation = useNavigation();
  const uris = usePhotoUris(photos);
  const edit = () => navigation.navigate('Memo', { date });

  return (
    <DayCard
      mark={<Icon name="memo" size={16} color="accentText" />}
      title={t.memo.title}
      action={{ icon: 'edit', label: t.common.edit(t.memo.title), onPress: edit }}
    >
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
    </DayCard>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  icons: { rowGap: space.xs },
});
