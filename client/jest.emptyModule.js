// Stands in for global.css, which Jest cannot parse.
