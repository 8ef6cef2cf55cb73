export { ReadingPromptsScreen as default } from '@/features/readings/reading-prompts-screen';
