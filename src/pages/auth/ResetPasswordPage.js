import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useServices } from '../../hooks';
import { selectPendingReset } from '../../selectors/accountSelectors';
import { PageHeader } from '../../widgets';
import { NewPasswordStep } from './NewPasswordStep';
import { ResetCodeStep } from './ResetCodeStep';
import { ResetRequestStep } from './ResetRequestStep';

const STEP_COUNT = 3;

/** Opens at the second step while a code that was mailed earlier is still valid. */
export const ResetPasswordPage = ({ route }) => {
  const { t } = useTranslation('auth');
  const { clock } = useServices();
  const pendingReset = useSelector(selectPendingReset);
  const isResumable = pendingReset !== null && pendingReset.expiresAt > clock.getTime();
  const [stepNumber, setStepNumber] = useState(isResumable ? 2 : 1);
  const [verifiedCode, setVerifiedCode] = useState(null);
  const email = pendingReset?.email ?? route.params.email;

  const restartReset = () => setStepNumber(1);
  const acceptCode = code => {
    setVerifiedCode(code);
    setStepNumber(3);
  };

  const header = (
    <PageHeader
      title={t('reset.title')}
      subtitle={t('reset.step', { stepNumber, stepCount: STEP_COUNT })}
    />
  );

  if (stepNumber === 1) {
    return <ResetRequestStep header={header} email={email} onSent={() => setStepNumber(2)} />;
  }
  if (stepNumber === 2) {
    return (
      <ResetCodeStep
        header={header}
        email={email}
        onVerified={acceptCode}
        onRestart={restartReset}
      />
    );
  }
  return <NewPasswordStep header={header} code={verifiedCode} onRestart={restartReset} />;
};
