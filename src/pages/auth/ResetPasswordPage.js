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

const canResumeReset = (pendingReset, { typedEmail, now }) =>
  pendingReset?.expiresAt > now &&
  ['', pendingReset.email.toLowerCase()].includes(typedEmail.trim().toLowerCase());

/** Opens at the second step while a code is still valid, unless another address was typed. */
export const ResetPasswordPage = ({ route }) => {
  const { t } = useTranslation('auth');
  const { clock } = useServices();
  const pendingReset = useSelector(selectPendingReset);
  const typedEmail = route.params.email;
  const [stepNumber, setStepNumber] = useState(() =>
    canResumeReset(pendingReset, { typedEmail, now: clock.getTime() }) ? 2 : 1
  );
  const [draftEmail, setDraftEmail] = useState(typedEmail);
  const [verifiedCode, setVerifiedCode] = useState(null);

  const restartReset = () => {
    setDraftEmail(pendingReset.email);
    setStepNumber(1);
  };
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
    return <ResetRequestStep header={header} email={draftEmail} onSent={() => setStepNumber(2)} />;
  }
  if (stepNumber === 2) {
    return (
      <ResetCodeStep
        header={header}
        email={pendingReset.email}
        onVerified={acceptCode}
        onRestart={restartReset}
      />
    );
  }
  return <NewPasswordStep header={header} code={verifiedCode} onRestart={restartReset} />;
};
