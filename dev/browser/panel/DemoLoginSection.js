import { useEffect, useState } from 'react';

export const DemoLoginSection = ({ standIns: { devApi, keychain } }) => {
  const [loginText, setLoginText] = useState('');

  useEffect(() => {
    devApi.get('/demo-account').then(
      ({ data }) => setLoginText(`${data.email} / ${data.password}`),
      () => setLoginText('The dev server is not answering.')
    );
  }, [devApi]);

  const signInAsDemo = async () => {
    const { accountId, email, token } = (await devApi.get('/demo-account')).data;
    await keychain.saveCredentials({ accountId, email, token });
    window.location.reload();
  };

  return (
    <section>
      <h2>Demo login</h2>
      <p>{loginText}</p>
      <button type="button" onClick={signInAsDemo}>
        Use the demo account
      </button>
    </section>
  );
};
