import { useState } from 'react';

import { ClockSection } from './ClockSection';
import { GameSection } from './GameSection';
import { LoginSection } from './LoginSection';
import { MailSection } from './MailSection';
import { NotificationSection } from './NotificationSection';
import { PhoneSection } from './PhoneSection';

export function Preview() {
  const [launch, setLaunch] = useState<{ id: number; phoneWindow: Window } | null>(null);
  return (
    <main>
      <iframe
        title="Phone"
        src="/phone.html"
        onLoad={event =>
          setLaunch({ id: event.timeStamp, phoneWindow: event.currentTarget.contentWindow! })
        }
      />
      {launch && (
        <aside key={launch.id}>
          <h1>Dev panel</h1>
          <LoginSection phoneWindow={launch.phoneWindow} />
          <ClockSection controls={launch.phoneWindow.devControls} />
          <GameSection controls={launch.phoneWindow.devControls} />
          <PhoneSection phoneWindow={launch.phoneWindow} />
          <NotificationSection phoneWindow={launch.phoneWindow} />
          <MailSection />
        </aside>
      )}
    </main>
  );
}
