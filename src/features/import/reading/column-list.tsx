import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Column as FileColumn } from '../../../core/import/reading/reading';
import { joinDetails } from '../../../i18n/format';
import { columnText } from '../../../i18n/import-text';
import { useMessages } from '../../../i18n/language-context';
import { Speech } from '../../../ui/characters/speech';
import { Card } from '../../../ui/layout/card';
import { CardList } from '../../../ui/lists/card-list';
import { ListRow } from '../../../ui/lists/list-row';
import { Tag } from '../../../ui/text/tag';
import { CARD_GAP } from '../../../ui/theme/tokens';
import { ColumnSheet } from './column-sheet';
import { ReadingOptions, type ReadingProps } from './reading-options';

const SAMPLE_LENGTH = 30;

/** Each column of the file, with a few of its values and what it is taken to hold. */
export function ColumnList(props: ReadingProps) {
  const t = useMessages();
  const { reading, samples } = props.file.preview;
  const all = reading.tables.flatMap(({ columns }) => columns);

  function describe(column: FileColumn, index: number) {
    const values = samples[all.indexOf(column)]?.map((text) => text.slice(0, SAMPLE_LENGTH)) ?? [];
    const title = column.heading || t.import.column(index + 1);
    return { column, title, detail: joinDetails(...values) || t.import.noValues };
  }

  const [edited, setEdited] = useState<ReturnType<typeof describe> | null>(null);

  function apply(changed: FileColumn) {
    const tables = reading.tables.map(({ header, columns }) => ({
      header,
      columns: columns.map((column) => (column === edited?.column ? changed : column)),
    }));
    setEdited(null);
    props.onAnswer({ tables });
  }

  return (
    <>
      <CardList
        sections={reading.tables.map(({ columns }) => ({
          title: t.import.columns,
          data: columns.map(describe),
        }))}
        renderRow={(row) => (
          <ListRow
            title={row.title}
            detail={row.detail}
            spoken={columnText(row.column, t)}
            badge={
              <Tag label={columnText(row.column, t)} color={row.column.meaning ? 'sky' : 'grey'} />
            }
            onPress={() => setEdited(row)}
          />
        )}
        header={
          <Card style={styles.tip}>
            <Speech mood="happy" text={t.import.readingTip} />
          </Card>
        }
        footer={<ReadingOptions {...props} />}
      />
      {edited && <ColumnSheet {...edited} onApply={apply} onClose={() => setEdited(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ tip: { marginBottom: CARD_GAP } });
