import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import type { ScreenProps } from '../../app/routes';
import { emptyMemo, isEmptyNote, MEMO_MAX_LENGTH, type Memo } from '../../core/memos/memo';
import { formatNumber, joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useDay } from '../../queries/days';
import { IconButton } from '../../ui/controls/icon-button';
import { FormLayout } from '../../ui/forms/form-layout';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { Card } from '../../ui/layout/card';
import { Header } from '../../ui/layout/header';
import { Column } from '../../ui/layout/layout';
import { useConfirm } from '../../ui/overlays/confirm';
import { useToast } from '../../ui/overlays/toast';
import { Text } from '../../ui/text/text';
import { IconsField } from './icons-field';
import { PhotosField } from './photos-field';
import { useNoteDraft } from './use-note-draft';
import { useSaveOnLeaving } from './use-save-on-leaving';

function MemoEditor({ memo }: { memo: Memo }) {
  const t = useMessages();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const draft = useNoteDraft(memo);
  useSaveOnLeaving(draft);
  // The icons are drawn in a second render, so that the text field shows sooner.
  const isWhole = useDeferredValue(true, false);

  const isEmpty = isEmptyNote(draft.note) && memo.photos.length === 0;
  const close = () => navigation.isFocused() && navigation.goBack();

  async function finish() {
    if (isEmpty || draft.isTooLong) {
      close();
    } else if (await draft.save()) {
      close();
      toast.saved(t.common.saved);
    }
  }

  async function askToDelete() {
    const { deleteTitle: title, deleteBody: body } = t.memo;
    if ((await confirm({ title, body, confirmLabel: t.common.delete })) && (await draft.remove())) {
      close();
      toast.deleted(t.memo.deleted);
    }
  }

  const deleteButton = !isEmpty && (
    <IconButton icon="delete" emphasis="danger" label={t.common.delete} onPress={askToDelete} />
  );
  const tally = `${formatNumber(draft.length)} / ${formatNumber(MEMO_MAX_LENGTH)}`;

  return (
    <FormLayout
      header={
        <Header title={t.memo.title} subtitle={t.dates.day(memo.date)} trailing={deleteButton} />
      }
      footer={
        <SubmitButton label={t.memo.done} form={{ problem: draft.problem, submit: finish }} />
      }
    >
      <Card>
        <Column gap="xs">
          <TextField
            multiline
            label={t.memo.text}
            placeholder={t.memo.placeholder}
            value={draft.note.text}
            error={draft.isTooLong ? t.forms.tooLong(MEMO_MAX_LENGTH) : undefined}
            onChange={(text) => draft.change({ text })}
          />
          <Text variant="caption" color={draft.isTooLong ? 'danger' : 'muted'}>
            {joinDetails(tally, !draft.isTooLong && t.memo.savesItself)}
          </Text>
        </Column>
      </Card>
      <Card>
        <PhotosField date={memo.date} photos={memo.photos} />
      </Card>
      {isWhole && (
        <Card>
          <IconsField chosen={draft.note.icons} onChange={(icons) => draft.change({ icons })} />
        </Card>
      )}
    </FormLayout>
  );
}

/** It opens over its day, which is therefore loaded already. */
export function MemoScreen({ route }: ScreenProps<'Memo'>) {
  const { data: log } = useDay(route.params.date);

  return log && <MemoEditor key={log.date} memo={log.memo ?? emptyMemo(log.date)} />;
}
