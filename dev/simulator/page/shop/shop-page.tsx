import type { ReactElement } from 'react';

const textsByLanguage = {
  en: {
    shopName: 'Oud & Amber',
    headline: 'Scents that stay with you',
    introduction:
      'Blended in Riyadh in small batches, and delivered across the Gulf. Not sure which is yours? Ask us in the chat.',
    collection: 'The collection',
    currency: 'SAR',
    otherLanguage: { code: 'ar', label: 'العربية' },
  },
  ar: {
    shopName: 'عود وعنبر',
    headline: 'عطور تبقى في الذاكرة',
    introduction:
      'نمزجها في الرياض بكميات محدودة، ونوصلها إلى جميع دول الخليج. يسعدنا أن نساعدك في الاختيار عبر المحادثة.',
    collection: 'المجموعة',
    currency: 'ريال',
    otherLanguage: { code: 'en', label: 'English' },
  },
};

const products = [
  { scent: 'oud', price: 650, en: 'Royal Oud', ar: 'العود الملكي' },
  { scent: 'rose', price: 420, en: 'Taif Rose', ar: 'ورد الطائف' },
  { scent: 'amber', price: 380, en: 'Amber', ar: 'العنبر' },
  { scent: 'musk', price: 290, en: 'Musk', ar: 'المسك' },
];

export function ShopPage({ language }: { language: keyof typeof textsByLanguage }): ReactElement {
  const { shopName, headline, introduction, collection, currency, otherLanguage } = textsByLanguage[language];
  return (
    <>
      <header>
        <strong>{shopName}</strong>
        <a href={`?lang=${otherLanguage.code}`} lang={otherLanguage.code}>
          {otherLanguage.label}
        </a>
      </header>
      <main>
        <section className="hero">
          <div>
            <h1>{headline}</h1>
            <p>{introduction}</p>
          </div>
          <img src="/products/amber" alt="" />
        </section>
        <h2>{collection}</h2>
        <section className="products">
          {products.map((product) => (
            <article key={product.scent}>
              <img src={`/products/${product.scent}`} alt="" />
              <h3>{product[language]}</h3>
              <p>
                {product.price} {currency}
              </p>
            </article>
          ))}
        </section>
      </main>
    </>
  );
}
