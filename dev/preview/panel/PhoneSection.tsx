import type { DevControls } from '../devControls';

interface PhoneSectionProps {
  controls: DevControls;
}

export function PhoneSection({ controls }: PhoneSectionProps) {
  const { backButton, network } = controls.phone;
  return (
    <section>
      <h2>Phone</h2>
      <button onClick={backButton.pressButton}>Android Back</button>
      <label>
        <input
          type="checkbox"
          defaultChecked={network.isAirplaneMode()}
          onChange={event => network.setAirplaneMode(event.target.checked)}
        />
        Airplane mode
      </label>
    </section>
  );
}
