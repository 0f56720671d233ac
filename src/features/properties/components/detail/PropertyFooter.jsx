import { useState } from 'react';

import ReserveFooter from './ReserveFooter';
import ReserveSheet from './ReserveSheet';
import TakenFooter from './TakenFooter';
import VisitFooter from './VisitFooter';

/** The actions for the property's `state`. A leased or ended property has none. */
export default function PropertyFooter({ property, state }) {
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming && state !== 'available') setIsConfirming(false);

  // The sheet outlives ReserveFooter, so it can slide out after the state has changed.
  return (
    <>
      {state === 'available' && (
        <ReserveFooter property={property} onReserve={() => setIsConfirming(true)} />
      )}
      {state === 'unavailable' && <TakenFooter />}
      {(state === 'reserved' || state === 'marketing') && <VisitFooter property={property} />}
      <ReserveSheet
        property={property}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
