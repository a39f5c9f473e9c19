import { useTranslation } from 'react-i18next';
import { useSummary } from '../../hooks/useLearner';
import Card from '../../ui/components/Card';
import Type from '../../ui/components/Type';
import Calendar from './Calendar';

const WeekCard = () => {
  const { t } = useTranslation();
  const count = useSummary('streak');
  return (
    <Card>
      <Type variant="strong" role="heading">
        {count > 0 ? t('streak.count', { count }) : t('streak.begin')}
      </Type>
      <Calendar weeks={1} />
    </Card>
  );
};

export default WeekCard;
