import { View } from 'react-native';
import type { Swatch } from '../../core/appearance/swatches';
import { bandOf, BMI_BANDS, type BmiBand } from '../../core/body/bmi';
import { clamp } from '../../core/numbers/numbers';
import { formatTenths } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Card } from '../../ui/layout/card';
import { Stat } from '../../ui/text/stat';
import { Caption, Subtext } from '../../ui/text/text';
import { makeStyles, useTheme } from '../../ui/theme/theme-context';
import { radius, space } from '../../ui/theme/tokens';

const SCALE = { min: 14, max: 35 };
const MARKER_SIZE = 20;
const TICK_WIDTH = 60;

const BAND_COLORS: Record<BmiBand, Swatch> = {
  under: 'sky',
  healthy: 'green',
  over: 'yellow',
  wellOver: 'orange',
};

const positionOf = (bmi: number) =>
  `${clamp((bmi - SCALE.min) / (SCALE.max - SCALE.min), 0, 1) * 100}%` as const;

function BmiScale({ bmi }: { bmi: number | null }) {
  const styles = useStyles();
  const { swatches } = useTheme();

  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.bar}>
        {BMI_BANDS.map(({ band, from }) => (
          <View
            key={band}
            style={[
              styles.band,
              { left: positionOf(from), backgroundColor: swatches[BAND_COLORS[band]] },
            ]}
          />
        ))}
      </View>
      {BMI_BANDS.slice(1).map(({ from }) => (
        <Caption
          key={from}
          centered
          maxFontSizeMultiplier={1.3}
          style={[styles.tick, { left: positionOf(from) }]}
        >
          {from}
        </Caption>
      ))}
      {bmi !== null && <View style={[styles.marker, { left: positionOf(bmi) }]} />}
    </View>
  );
}

/** The bands are for adults. A child's BMI is read against a growth chart, so it gets no verdict. */
export function BmiCard({ bmi, isAdult }: { bmi: number | null; isAdult: boolean }) {
  const t = useMessages();
  const band = bmi === null ? t.body.bmiPending : t.body.bands[bandOf(bmi)];

  return (
    <Card>
      <View>
        <Stat label="BMI" variant="figure" value={bmi === null ? null : formatTenths(bmi)} />
        <Subtext centered>{isAdult ? band : t.body.stillGrowing}</Subtext>
      </View>
      {isAdult && <BmiScale bmi={bmi} />}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scale: { height: 40, marginHorizontal: space.sm },
  bar: { height: 10, marginTop: 5, borderRadius: radius.pill, overflow: 'hidden' },
  band: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  tick: {
    position: 'absolute',
    top: MARKER_SIZE + 2,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.text,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
