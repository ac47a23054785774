import { StyleSheet } from 'react-native';
import type { Balance } from '../../core/nutrition/balance';
import { dailyEnds } from '../../core/nutrition/targets';
import { joinDetails, joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import {
  amountFigure,
  amountText,
  knownText,
  targetText,
  verdictText,
} from '../../i18n/nutrient-text';
import type { Messages } from '../../i18n/translations';
import { RangeBar } from '../../parts/nutrition/range-bar';
import { Icon } from '../../ui/icons/icon';
import { Column, Row } from '../../ui/layout/layout';
import { Figure } from '../../ui/text/figure';
import { Caption, Text, type TextVariant } from '../../ui/text/text';

export interface BalanceLinesProps {
  title: string;
  balance: Balance;
  /** More may yet be eaten, so being within a limit is not the last word. */
  isUnderWay?: boolean;
  remark?: string | false;
  variant?: TextVariant;
}

function wordsOf({ balance, isUnderWay, remark }: BalanceLinesProps, t: Messages) {
  const { key, target, verdict } = balance;
  const range = target && targetText(key, verdict === 'over' ? target : dailyEnds(key, target), t);
  const isSoFar = isUnderWay && verdict === 'within' && target?.max !== null;

  return {
    verdict: isSoFar ? t.nutrition.soFar : verdictText(balance, t),
    detail: joinDetails(range && t.nutrition.target(range), knownText(balance, t), remark),
  };
}

export function spokenBalance(props: BalanceLinesProps, t: Messages) {
  const { title, balance } = props;
  const { verdict, detail } = wordsOf(props, t);
  return joinSpoken(title, balance.amount !== null && amountText(balance), verdict, detail);
}

/** An amount, its bar, and how it stands against its target. */
export function BalanceLines(props: BalanceLinesProps) {
  const { title, balance, variant = 'body' } = props;
  const { verdict, detail } = wordsOf(props, useMessages());
  const isOver = balance.verdict === 'over';

  return (
    <Column gap="xs">
      <Row wrap gap="xs" justify="space-between" align="baseline">
        <Text>{title}</Text>
        <Figure {...amountFigure(balance)} variant={variant} />
      </Row>
      <RangeBar balance={balance} />
      <Row wrap gap="xs" justify="flex-end" align="flex-start">
        <Caption style={styles.detail}>{detail}</Caption>
        {verdict !== null && (
          <Row gap="xs">
            {isOver && <Icon name="over" size={9} color="overText" />}
            <Caption bold color={isOver ? 'overText' : 'text'}>
              {verdict}
            </Caption>
          </Row>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ detail: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' } });
