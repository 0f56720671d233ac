import Card from '../../../../components/Card';
import Skeleton from '../../../../components/Skeleton';
import SkeletonBlock from '../../../../components/SkeletonBlock';
import SkeletonRows from '../../../../components/SkeletonRows';

export default function AssignmentListSkeleton() {
  return (
    <Skeleton>
      <Card className="gap-3 p-4">
        <SkeletonBlock className="h-5 w-2/5" />
        <SkeletonBlock className="h-1.5" />
      </Card>
      <SkeletonBlock className="mt-2 h-6 w-1/3" />
      <SkeletonRows rowCount={2} leadingClassName="h-[68px] w-[68px]" />
      <SkeletonBlock className="mt-2 h-6 w-1/3" />
      <SkeletonRows rowCount={3} leadingClassName="h-[68px] w-[68px]" />
    </Skeleton>
  );
}
