export { ArticleScreen as default } from '../../features/article/article-screen';
