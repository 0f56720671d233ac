import times from 'lodash/times';

import Skeleton from '../../../components/Skeleton';
import SkeletonBlock from '../../../components/SkeletonBlock';
import SkeletonRows from '../../../components/SkeletonRows';

export default function AgendaSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="mt-1 h-6 w-2/5" />
      {times(4, (index) => (
        <SkeletonRows key={index} rowCount={1} leadingClassName="h-10 w-14" />
      ))}
    </Skeleton>
  );
}
