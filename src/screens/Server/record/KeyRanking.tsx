import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ExpandableRows, KeyName, SectionLabel } from '../../../components/ui';
import type { RankedKey } from '../../../lib/record/hotKeys';
import { BarRow } from '../components/BarRow';
import { NoteCard } from '../components/NoteCard';

interface KeyRankingProps {
  title: string;
  /** Highest first. */
  ranking: readonly RankedKey[];
  format: (amount: number) => string;
}

export function KeyRanking({ title, ranking, format }: KeyRankingProps) {
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  const maxAmount = ranking[0]?.amount ?? 0;
  return (
    <>
      <SectionLabel title={title} />
      {ranking.length === 0 ? (
        <NoteCard message={t('rankings.empty')} />
      ) : (
        <ExpandableRows
          items={ranking}
          initialCount={5}
          renderRow={({ key, amount }) => (
            <BarRow
              key={key}
              title={<KeyName name={key} />}
              fraction={amount / maxAmount}
              barLabel={format(amount)}
              onPress={() => navigation.navigate('KeyDetail', { keyName: key })}
            />
          )}
        />
      )}
    </>
  );
}
