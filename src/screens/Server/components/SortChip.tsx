import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { useTranslation } from 'react-i18next';
import { Chip, useMenu } from '../../../components/ui';
import { useLayout } from '../../../theme';

interface SortChipProps<Order> {
  orders: readonly Order[];
  order: Order;
  getLabel: (order: Order) => string;
  onChange: (order: Order) => void;
}

export function SortChip<Order extends string>({
  orders,
  order,
  getLabel,
  onChange,
}: SortChipProps<Order>) {
  const { t } = useTranslation('server');
  const showMenu = useMenu();
  const { isLargeText } = useLayout();

  const chooseOrder = async () => {
    const chosenOrder = await showMenu<Order>({
      title: t('sort.title'),
      selectedValue: order,
      options: orders.map((value) => ({ value, label: getLabel(value) })),
    });
    if (chosenOrder !== undefined) onChange(chosenOrder);
  };

  return (
    <Chip
      icon={isLargeText ? undefined : ArrowDownWideNarrow}
      label={getLabel(order)}
      accessibilityLabel={t('sort.choose', { order: getLabel(order) })}
      onPress={chooseOrder}
    />
  );
}
