import ConfirmedActionButton from './ConfirmedActionButton';

export default function CancelVisitButton({ visit, ...buttonProps }) {
  return (
    <ConfirmedActionButton
      visit={visit}
      textKey="visits.cancel"
      runAction={(actions) => actions.updateVisit(visit, { status: 'cancelled' })}
      {...buttonProps}
    />
  );
}
