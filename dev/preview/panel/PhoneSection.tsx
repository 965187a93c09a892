interface PhoneSectionProps {
  phoneWindow: Window;
}

export function PhoneSection({ phoneWindow }: PhoneSectionProps) {
  const controls = phoneWindow.devControls;
  const { backButton, network } = controls.phone;

  function setLargeText(isEnabled: boolean): void {
    controls.selectFontScale(isEnabled ? 2 : 1);
    phoneWindow.location.reload();
  }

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
      <label>
        <input
          type="checkbox"
          defaultChecked={controls.getSelectedFontScale() > 1}
          onChange={event => setLargeText(event.target.checked)}
        />
        200% text
      </label>
    </section>
  );
}
