import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Swatch } from '../../core/appearance/swatches';
import { Row } from '../layout/layout';
import { Chip } from './chip';

export interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; color?: Swatch }[];
  value: NoInfer<Value> | null;
  onChange: (value: Value) => unknown;
  /** Further chips, after the choices. */
  children?: ReactNode;
}

/** Chips of which one is chosen. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  children,
}: ChipGroupProps<Value>) {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value: each, ...chip }, index) => (
        <Chip key={index} {...chip} selected={each === value} onPress={() => onChange(each)} />
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { columnGap: 6 } });
