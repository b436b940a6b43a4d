export { ArticleScreen as default } from '@/components/articles/article-screen';
