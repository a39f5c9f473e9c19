import { useTranslation } from 'react-i18next';
import { useHeld } from '../../hooks/useHeld';
import Button from '../../ui/components/Button';

const ContinueButton = props => {
  const { t } = useTranslation();
  return <Button label={t('common.continue')} held={useHeld()} {...props} />;
};

export default ContinueButton;
