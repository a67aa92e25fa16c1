@import './base.css';
@import './layout.css';
@import './surfaces.css';
@import './forms.css';
@import './fund.css';
