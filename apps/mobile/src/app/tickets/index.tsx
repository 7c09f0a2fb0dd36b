export { MyTicketsScreen as default } from '../../features/tickets/my-tickets-screen';
