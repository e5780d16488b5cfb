import type { ReactElement } from 'react';

import { ChoiceRow } from '@app/components/ChoiceRow';
import { showToast } from '@app/components/ToastHost';
import { BARCODE_TYPES, type BarcodeType } from '@app/data/settings';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { SettingChoices } from '../components/SettingChoices';
import { selectSettings, updateSettings } from '../slice';

const BARCODE_TYPE_LABELS: Record<
  BarcodeType,
  { title: string; subtitle: string }
> = {
  'code-128': {
    title: 'Code 128',
    subtitle: 'Serial numbers and shipping labels',
  },
  'code-39': { title: 'Code 39', subtitle: 'Asset tags and part numbers' },
  'code-93': { title: 'Code 93', subtitle: 'Small component labels' },
  codabar: { title: 'Codabar', subtitle: 'Older freight labels' },
  'ean-upc': { title: 'EAN and UPC', subtitle: 'Retail products' },
  itf: { title: 'ITF', subtitle: 'Outer cartons' },
  'qr-code': {
    title: 'QR Code',
    subtitle: 'Square codes with three corner marks',
  },
  'data-matrix': {
    title: 'Data Matrix',
    subtitle: 'Electronics and medical goods',
  },
  'pdf-417': { title: 'PDF417', subtitle: 'Carrier labels' },
  aztec: { title: 'Aztec', subtitle: 'Parcel and transport labels' },
};

export function BarcodeTypesSettingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { barcodeTypes } = useAppSelector(selectSettings);

  function toggleBarcodeType(toggledType: BarcodeType): void {
    const nextTypes = barcodeTypes.includes(toggledType)
      ? barcodeTypes.filter(type => type !== toggledType)
      : [...barcodeTypes, toggledType];
    if (nextTypes.length === 0) {
      showToast('error', 'Keep at least one type on');
    } else {
      dispatch(updateSettings({ barcodeTypes: nextTypes }));
    }
  }

  return (
    <SettingChoices
      title="Barcode types"
      footnote="The camera does not see a type that is off, so it cannot flag a wrong item that has only that type."
    >
      {BARCODE_TYPES.map(type => (
        <ChoiceRow
          key={type}
          role="checkbox"
          {...BARCODE_TYPE_LABELS[type]}
          isChecked={barcodeTypes.includes(type)}
          onPress={() => toggleBarcodeType(type)}
        />
      ))}
    </SettingChoices>
  );
}
