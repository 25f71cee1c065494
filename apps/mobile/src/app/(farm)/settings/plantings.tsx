export { PlantingsScreen as default } from '@/features/plantings/plantings-screen';
