import { useRef, useState } from 'react';
import type { ScreenProps } from '../../app/routes';
import { BARCODE_LENGTH, barcodeDigits, parseBarcode } from '../../core/foods/barcode';
import { describeFailure } from '../../i18n/describe-failure';
import { useMessages } from '../../i18n/language-context';
import { useBarcodeCamera } from '../../queries/device/barcode-camera';
import { useFoodFinder } from '../../queries/food/offers';
import { Button } from '../../ui/controls/button';
import { FormLayout } from '../../ui/forms/form-layout';
import { NumberField } from '../../ui/forms/text-field';
import { Card } from '../../ui/layout/card';
import { Header } from '../../ui/layout/header';
import { CameraPanel } from './camera-panel';

export function ScanScreen({ route, navigation }: ScreenProps<'Scan'>) {
  const t = useMessages();
  const camera = useBarcodeCamera();
  const find = useFoodFinder();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const lastRead = useRef<string>(null);

  const fail = (failure: unknown) => setError(describeFailure(failure, t));

  /** @param isWhole `false` where more digits may follow, so that only a known code ends the scan. */
  async function lookUp(text: string, isWhole: boolean) {
    const barcode = parseBarcode(text);
    setError(barcode === null && isWhole ? t.barcode.invalid : undefined);
    if (barcode === null) return;

    const openOffer = (await find.byBarcode(barcode)) ?? undefined;
    if ((openOffer ?? isWhole) && navigation.isFocused()) {
      const scan = { openOffer, barcode: openOffer ? undefined : barcode };
      navigation.popTo('AddFood', { ...route.params.returnTo, ...scan });
    }
  }

  function type(text: string) {
    setTyped(text);
    lookUp(text, barcodeDigits(text).length >= BARCODE_LENGTH).catch(fail);
  }

  // The camera reports every frame. One that it misread is passed over in silence.
  function read(digits: string) {
    if (digits === lastRead.current || parseBarcode(digits) === null) return;

    lastRead.current = digits;
    lookUp(digits, true).catch(fail);
  }

  const mustType = camera.status === 'denied' || camera.status === 'absent';

  return (
    <FormLayout
      header={<Header title={t.barcode.scan} />}
      footer={<Button label={t.barcode.find} onPress={() => lookUp(typed, true).catch(fail)} />}
    >
      <CameraPanel camera={camera} onRead={read} />
      {camera.status !== 'asking' && (
        <Card>
          <NumberField
            key={camera.status}
            label={t.barcode.number}
            hint={t.barcode.numberHint}
            autoFocus={mustType}
            value={typed}
            error={error}
            onChange={type}
          />
        </Card>
      )}
    </FormLayout>
  );
}
