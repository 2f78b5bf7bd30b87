export { SendQueueScreen as default } from '@/components/queue/SendQueueScreen';
