import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { ScreenProps } from '../../app/routes';
import { emptyMemo, isEmptyNote, MEMO_MAX_LENGTH, type Memo } from '../../core/memos/memo';
import { formatNumber, joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useDayName } from '../../parts/days/use-day-name';
import { useLeaveForDay } from '../../parts/days/use-leave-for-day';
import { useDayOutline } from '../../queries/days';
import { useLoggingDate } from '../../queries/device/clock';
import { IconButton } from '../../ui/controls/icon-button';
import { FormLayout } from '../../ui/forms/form-layout';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { AfterFirstFrame } from '../../ui/layout/after-first-frame';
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

function MemoEditor({ memo, onBegin }: { memo: Memo; onBegin: () => void }) {
  const t = useMessages();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const dayName = useDayName(memo.date);
  const leaveFor = useLeaveForDay();
  const draft = useNoteDraft(memo);
  const { change } = draft;
  useSaveOnLeaving(draft);

  const isEmpty = isEmptyNote(draft.note) && memo.photos.length === 0;
  const close = () => navigation.isFocused() && navigation.goBack();

  const begin = useEffectEvent(onBegin);
  useEffect(() => {
    if (!isEmpty) begin();
  }, [isEmpty]);

  async function finish() {
    if (isEmpty || draft.isTooLong) {
      close();
    } else if (await draft.save()) {
      leaveFor(memo.date, t.common.saved);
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
      header={<Header title={t.memo.title} subtitle={dayName} trailing={deleteButton} />}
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
            onChange={(text) => change({ text })}
          />
          <Text variant="caption" color={draft.isTooLong ? 'danger' : 'muted'}>
            {joinDetails(tally, !draft.isTooLong && t.memo.savesItself)}
          </Text>
        </Column>
      </Card>
      <Card>
        <PhotosField date={memo.date} photos={memo.photos} onPick={onBegin} />
      </Card>
      <AfterFirstFrame>
        <Card>
          <IconsField chosen={draft.note.icons} onChange={(icons) => change({ icons })} />
        </Card>
      </AfterFirstFrame>
    </FormLayout>
  );
}

/** Opened for today, it follows the clock only while it is blank. What is begun stays on its day. */
export function MemoScreen({ route, navigation }: ScreenProps<'Memo'>) {
  const date = useLoggingDate(route.params.date);
  const { data: log } = useDayOutline(date);
  if (log?.date !== date) return null;

  const keepDay = () => navigation.setParams({ date });

  return <MemoEditor key={date} memo={log.memo ?? emptyMemo(date)} onBegin={keepDay} />;
}
