import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { datesOf, type GraphRow, type Series } from '../../core/graphs/graph';
import type { DateRange } from '../../core/time/dates';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Touchable } from '../../ui/controls/touchable';
import { spokenRow } from './graph-text';

export type OpenDates = (dates: DateRange) => void;

export interface RowProps {
  row: GraphRow;
  series: readonly Series[];
  onOpen?: OpenDates;
}

interface RowLinkProps extends RowProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Reads a row out as one sentence and, if the row has dates, leads to them. */
export function RowLink({ row, series, onOpen, ...view }: RowLinkProps) {
  const t = useMessages();
  const spoken = spokenRow(row, series, t);
  const dates = datesOf(row);
  if (!dates || !onOpen) return <View accessible role="group" aria-label={spoken} {...view} />;

  const action = dates.from === dates.to ? t.graphs.openDay : t.graphs.zoomIn;
  return <Touchable label={joinSpoken(spoken, action)} onPress={() => onOpen(dates)} {...view} />;
}
