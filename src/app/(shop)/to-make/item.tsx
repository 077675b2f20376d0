export { WorkloadScreen as default } from '@/components/day/workload-screen';
