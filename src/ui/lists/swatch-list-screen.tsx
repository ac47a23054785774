import type { Swatch } from '../../core/appearance/swatches';
import { Speech } from '../characters/speech';
import { Button } from '../controls/button';
import { Card } from '../layout/card';
import { Header } from '../layout/header';
import { Screen, ScrollBody } from '../layout/screen';
import { EmptyState } from '../status/empty-state';
import { SwatchDot } from '../text/swatch-dot';
import { ListRow } from './list-row';

interface SwatchListScreenProps<Item> {
  words: Record<'title' | 'hint' | 'empty' | 'add', string>;
  items: readonly Item[];
  describe: (item: Item) => { title: string; detail?: string };
  /** Without an item, a new one is wanted. */
  onEdit: (item?: Item) => void;
}

/** The list of periods or of colour groups. */
export function SwatchListScreen<Item extends { id: number; color: Swatch }>({
  words,
  items,
  describe,
  onEdit,
}: SwatchListScreenProps<Item>) {
  return (
    <Screen
      header={<Header title={words.title} />}
      footer={<Button icon="add" label={words.add} onPress={() => onEdit()} />}
    >
      <ScrollBody>
        {items.length === 0 ? (
          <EmptyState mood="happy" title={words.empty} body={words.hint} />
        ) : (
          <>
            <Speech mood="happy" text={words.hint} />
            <Card flush>
              {items.map((item) => (
                <ListRow
                  key={item.id}
                  {...describe(item)}
                  leading={<SwatchDot color={item.color} size={20} />}
                  onPress={() => onEdit(item)}
                />
              ))}
            </Card>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
