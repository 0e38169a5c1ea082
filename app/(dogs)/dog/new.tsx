import { DogEditor } from '@/components/dogs/DogEditor';

export default function NewDogScreen() {
  return <DogEditor />;
}
