import { later } from '@/navigation/later';

export default later('ReportSomeoneScreen');
