import Card from '../../../components/Card';
import Skeleton from '../../../components/Skeleton';
import SkeletonBlock from '../../../components/SkeletonBlock';
import SkeletonRows from '../../../components/SkeletonRows';

export default function EarningsSkeleton() {
  return (
    <Skeleton>
      <Card className="items-center gap-3 p-4">
        <SkeletonBlock className="h-5 w-28" />
        <SkeletonBlock className="h-8 w-40" />
        <SkeletonBlock className="h-3 w-52" />
        <SkeletonBlock className="h-36 w-full" />
        <SkeletonBlock className="h-8 w-full" />
      </Card>
      <SkeletonBlock className="mt-2 h-6 w-24" />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}
