import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAccount, useServices } from '../../hooks/useServices';
import Button from '../../ui/components/Button';
import Emblem from '../../ui/components/Emblem';
import Problem from '../../ui/components/Problem';
import RowCard from '../../ui/components/RowCard';
import Sheet from '../../ui/components/Sheet';
import Type from '../../ui/components/Type';

const SignOutRow = ({ email }) => {
  const { t } = useTranslation();
  const { session } = useServices();
  const { countUnsent } = useAccount();
  const [isAsking, setAsking] = useState(false);
  const { run, busy, error } = useAction(session.signOut);
  const label = t('settings.signOut');

  return (
    <>
      <RowCard
        leading={<Emblem icon="logout" />}
        title={label}
        subtitle={email}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Sheet
          title={label}
          onClose={() => setAsking(false)}
          footer={<Button label={label} busy={busy} onPress={run} />}
        >
          <Type>
            {t(countUnsent() > 0 ? 'settings.unsent' : 'settings.allSent')}
          </Type>
          <Problem message={error} />
        </Sheet>
      )}
    </>
  );
};

export default SignOutRow;
