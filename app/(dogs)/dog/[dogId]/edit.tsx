import { DogEditor } from '@/components/dogs/DogEditor';
import { NotFoundScreen } from '@/components/layout/ProblemScreens';
import { useRouteDog } from '@/lib/hooks/useRouteDog';

export default function EditDogScreen() {
  const dog = useRouteDog();
  return dog ? <DogEditor dog={dog} /> : <NotFoundScreen />;
}
