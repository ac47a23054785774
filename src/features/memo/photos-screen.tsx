import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import type { Photo } from '../../core/memos/photo';
import { clamp } from '../../core/numbers/numbers';
import { useMessages } from '../../i18n/language-context';
import { Picture } from '../../parts/memos/picture';
import { usePhotoUris } from '../../queries/photos';
import { IconButton } from '../../ui/controls/icon-button';
import { Header } from '../../ui/layout/header';
import { Column, Row } from '../../ui/layout/layout';
import { Screen } from '../../ui/layout/screen';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { Text } from '../../ui/text/text';
import { Zoomable } from './zoomable';

/** A memo's photos, each filling the screen. */
export function PhotosScreen({ route }: ScreenProps<'Photos'>) {
  const { date, photos, index: firstIndex } = route.params;
  const t = useMessages();
  const uris = usePhotoUris(photos);
  const pages = useRef<FlatList<Photo>>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [shown, setShown] = useState(firstIndex);
  useAnnouncement(t.memo.photo(shown + 1, photos.length));

  const turnTo = (index: number) => pages.current?.scrollToIndex({ index });

  const footer = photos.length > 1 && (
    <Row justify="center" gap="xl">
      <IconButton
        repeatable
        icon="previous"
        emphasis="soft"
        label={t.memo.previousPhoto}
        disabled={shown === 0}
        onPress={() => turnTo(shown - 1)}
      />
      <Text bold>{`${shown + 1} / ${photos.length}`}</Text>
      <IconButton
        repeatable
        icon="next"
        emphasis="soft"
        label={t.memo.nextPhoto}
        disabled={shown === photos.length - 1}
        onPress={() => turnTo(shown + 1)}
      />
    </Row>
  );

  return (
    <Screen header={<Header title={t.dates.dayWithYear(date)} />} footer={footer}>
      <Column grow onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        {width > 0 && (
          <FlatList
            ref={pages}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            data={photos}
            keyExtractor={({ path }) => path}
            initialScrollIndex={firstIndex}
            getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
            onScroll={({ nativeEvent }) =>
              setShown(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, photos.length - 1))
            }
            renderItem={({ index }) => (
              <View
                accessible
                role="img"
                aria-label={t.memo.photo(index + 1, photos.length)}
                style={{ width, height }}
              >
                <Zoomable width={width} height={height}>
                  <Picture isWhole uri={uris[index]} />
                </Zoomable>
              </View>
            )}
          />
        )}
      </Column>
    </Screen>
  );
}
