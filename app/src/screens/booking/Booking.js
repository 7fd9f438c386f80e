import { Screen } from '../../components/Screen';

export default function Booking() {
  return <Screen title="Book a visit" />;
}
