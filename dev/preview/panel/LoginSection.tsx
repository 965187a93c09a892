import type { TestLogin } from '../devControls';
import { usePolledResource } from './usePolledResource';

interface LoginSectionProps {
  phoneWindow: Window;
}

export function LoginSection({ phoneWindow }: LoginSectionProps) {
  const logins = usePolledResource<{ items: (TestLogin & { label: string })[] }>('/dev/logins');
  const restartApp = () => phoneWindow.location.reload();

  function startNewDevice(): void {
    phoneWindow.devControls.selectNewDevice();
    restartApp();
  }

  return (
    <section>
      <h2>Sign in as</h2>
      {logins?.items.map(login => (
        <button
          key={login.email}
          title={`${login.email} / ${login.password}`}
          onClick={() => phoneWindow.devControls.selectLogin(login).then(restartApp, alert)}
        >
          {login.label}
        </button>
      ))}
      <button onClick={startNewDevice}>Start as a new device</button>
    </section>
  );
}
